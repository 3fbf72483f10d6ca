import type { components, paths } from "./schema.gen";

export type Schemas = components["schemas"];

export type Change = Schemas["Change"];
export type ErrorBody = Schemas["Error"];
export type Profile = Schemas["Profile"];
export type ProfileChanges = paths["/me"]["put"]["requestBody"]["content"]["application/json"];
export type SessionChanges =
  paths["/sessions/{id}"]["patch"]["requestBody"]["content"]["application/json"];
