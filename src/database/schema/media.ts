import { index, integer, sqliteTable, text } from "drizzle-orm/sqlite-core";

import type { FilePath } from "@/adapters/files/files-adapter";
import type { ImageMimeType } from "@/adapters/photo-picker/photo-picker-adapter";
import type { CaptureTarget } from "@/domain/media/media";

/** The images that this device holds. The rows that are not uploaded are the upload queue. */
export const mediaFiles = sqliteTable(
  "media_files",
  {
    remoteId: text("remote_id").primaryKey(),
    filePath: text("file_path").$type<FilePath>().notNull(),
    thumbnailPath: text("thumbnail_path").$type<FilePath>().notNull(),
    mimeType: text("mime_type").$type<ImageMimeType>().notNull(),
    /** "unverified" means uploaded before a server restore, so the server may lack the file. */
    uploadState: text("upload_state", {
      enum: ["pending", "uploaded", "unverified", "rejected"],
    }).notNull(),
    failureCount: integer("failure_count").notNull().default(0),
    createdAt: text("created_at").notNull(),
  },
  (table) => [
    index("media_files_by_upload_state").on(table.uploadState, table.failureCount, table.createdAt),
  ],
);

/** The target of the last picker that was opened. Holds at most one row. */
export const captureTargets = sqliteTable("capture_targets", {
  target: text("target", { mode: "json" }).$type<CaptureTarget>().notNull(),
});
