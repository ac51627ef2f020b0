// Short names for the generated API types.
import type { components, paths } from "./schema";

export type Schemas = components["schemas"];

export type Profile = paths["/me"]["get"]["responses"][200]["content"]["application/json"];
