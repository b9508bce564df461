import type { components } from "./schema";

type Schemas = components["schemas"];

export type Credentials = Schemas["Credentials"];
export type SessionTokens = Schemas["SessionTokens"];
export type ResetPasswordRequest = Schemas["ResetPasswordRequest"];
export type ChangeEmailRequest = Schemas["ChangeEmailRequest"];
export type ChangePasswordRequest = Schemas["ChangePasswordRequest"];
export type DeviceSession = Schemas["DeviceSession"];
export type DeviceSessionList = Schemas["DeviceSessionList"];
export type ErrorBody = Schemas["ErrorBody"];
export type ErrorCode = Schemas["ErrorCode"];
export type PushResponse = Schemas["PushResponse"];
export type PullResponse = Schemas["PullResponse"];
export type PagePosition = Schemas["PagePosition"];
export type BulkPageTrailer = Schemas["BulkPageTrailer"];
export type RejectedRecord = Schemas["RejectedRecord"];
export type NumberKind = Schemas["NumberKind"];
export type NumberBlock = Schemas["NumberBlock"];
export type NextNumbers = Schemas["NextNumbers"];
export type SetNextNumberRequest = Schemas["SetNextNumberRequest"];
