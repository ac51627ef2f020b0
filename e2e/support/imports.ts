// The sample files of the import, and previews created through the API.
import { readFile } from "node:fs/promises";
import path from "node:path";

import type { TestUser } from "./users";

import { readData } from "@/api/client";
import { buildMultipartOptions } from "@/api/multipart";

export function getSamplePath(name: string) {
  return path.join(__dirname, "..", "files", name);
}

export async function createPreview(user: TestUser, name = "gameye.csv") {
  const file = new File([await readFile(getSamplePath(name), "utf8")], name);
  return readData(user.api.POST("/imports", buildMultipartOptions({ file })));
}

export async function importSample(user: TestUser) {
  const params = { path: { import_id: (await createPreview(user)).id } };
  return readData(user.api.POST("/imports/{import_id}/confirm", { params }));
}
