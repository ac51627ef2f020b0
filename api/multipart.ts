// Request options for an upload. Expo's fetch sends Blob-like parts only, never `{uri}` objects.

/**
 * Usage: `apiClient.POST("/media", buildMultipartOptions({ file }))`, where `file` comes from
 * `device.files.openFile`.
 */
export function buildMultipartOptions(fields: Record<string, Blob | string>): {
  body: never;
  bodySerializer: () => FormData;
} {
  const formData = new FormData();
  for (const [name, value] of Object.entries(fields)) formData.append(name, value);
  // OpenAPI types a file as a string, so the generated body type cannot describe these fields.
  return { body: fields as never, bodySerializer: () => formData };
}
