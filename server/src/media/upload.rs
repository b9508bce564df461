//! Streams an uploaded image to a temporary file, checking its type and size on the way.

use axum::extract::Multipart;
use axum::extract::multipart::Field;
use sha2::{Digest, Sha256};
use tempfile::NamedTempFile;
use tokio::io::AsyncWriteExt;

use super::storage::MediaStorage;
use crate::error::{ApiError, ApiResult};

pub const MAX_FILE_BYTES: usize = 10 * 1024 * 1024;
const FILE_FIELD_NAME: &str = "file";
const JPEG_SIGNATURE: &[u8] = b"\xFF\xD8\xFF";
const PNG_SIGNATURE: &[u8] = b"\x89PNG\r\n\x1A\n";

pub struct Upload {
    pub file: NamedTempFile,
    pub content_type: &'static str,
    pub content_hash: Vec<u8>,
    pub byte_count: usize,
}

pub async fn receive_upload(storage: &MediaStorage, mut multipart: Multipart) -> ApiResult<Upload> {
    while let Some(field) = multipart.next_field().await? {
        if field.name() == Some(FILE_FIELD_NAME) {
            return write_temporary_file(storage, field).await;
        }
    }
    Err(ApiError::InvalidRequest(format!(
        "multipart field {FILE_FIELD_NAME} is required"
    )))
}

async fn write_temporary_file(storage: &MediaStorage, mut field: Field<'_>) -> ApiResult<Upload> {
    let header = read_file_header(&mut field).await?;
    let content_type = detect_content_type(&header)?;

    let file = storage.create_temporary_file().await?;
    let mut writer = tokio::fs::File::from_std(file.as_file().try_clone()?);
    let mut hasher = Sha256::new();
    let mut byte_count = 0;
    let mut next_chunk = Some(axum::body::Bytes::from(header));
    while let Some(chunk) = next_chunk {
        byte_count += chunk.len();
        if byte_count > MAX_FILE_BYTES {
            return Err(ApiError::PayloadTooLarge(format!(
                "file must have at most {MAX_FILE_BYTES} bytes"
            )));
        }
        hasher.update(&chunk);
        writer.write_all(&chunk).await?;
        next_chunk = field.chunk().await?;
    }
    writer.flush().await?;

    Ok(Upload {
        file,
        content_type,
        content_hash: hasher.finalize().to_vec(),
        byte_count,
    })
}

/// Reads whole chunks until they cover the longest signature or the field ends.
async fn read_file_header(field: &mut Field<'_>) -> ApiResult<Vec<u8>> {
    let mut header = Vec::new();
    while header.len() < PNG_SIGNATURE.len()
        && let Some(chunk) = field.chunk().await?
    {
        header.extend_from_slice(&chunk);
    }
    Ok(header)
}

fn detect_content_type(header: &[u8]) -> ApiResult<&'static str> {
    if header.starts_with(JPEG_SIGNATURE) {
        Ok("image/jpeg")
    } else if header.starts_with(PNG_SIGNATURE) {
        Ok("image/png")
    } else {
        Err(ApiError::UnsupportedMediaType)
    }
}
