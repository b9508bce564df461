//! Compresses response bodies with gzip.

use axum::body::Body;
use axum::http::header::CONTENT_ENCODING;
use axum::response::Response;
use futures_util::TryStreamExt;
use futures_util::stream::TryChunksError;
use tower_http::CompressionLevel;
use tower_http::compression::CompressionLayer;
use tower_http::compression::predicate::{DefaultPredicate, Predicate, SizeAbove};

/// Sync pages are mostly UUIDs, which higher levels compress little better at several times the cost.
const GZIP_LEVEL: CompressionLevel = CompressionLevel::Precise(2);
/// A smaller body fits in one packet, and an encoder allocates over 300 KiB for any body.
const MIN_GZIP_BODY_SIZE: SizeAbove = SizeAbove::new(1024);
const CHUNKS_PER_MERGE: usize = 16;

pub fn build_compression_layer() -> CompressionLayer<impl Predicate> {
    CompressionLayer::new()
        .quality(GZIP_LEVEL)
        .compress_when(DefaultPredicate::new().and(MIN_GZIP_BODY_SIZE))
}

/// The compression layer emits chunks of at most 4 KiB, and a client calls its decoder for each.
pub async fn merge_compressed_chunks(response: Response) -> Response {
    if !response.headers().contains_key(CONTENT_ENCODING) {
        return response;
    }
    response.map(|body| {
        let merged_chunks = body
            .into_data_stream()
            .try_chunks(CHUNKS_PER_MERGE)
            .map_ok(|chunks| chunks.concat())
            .map_err(|TryChunksError(_, error)| error);
        Body::from_stream(merged_chunks)
    })
}

#[cfg(test)]
mod tests {
    use std::io;

    use axum::body::Bytes;
    use axum::response::IntoResponse;

    use super::*;

    async fn merge_chunks(chunks: Vec<io::Result<String>>) -> Result<Vec<Bytes>, axum::Error> {
        let body = Body::from_stream(futures_util::stream::iter(chunks));
        let response = ([(CONTENT_ENCODING, "gzip")], body).into_response();
        let merged_body = merge_compressed_chunks(response).await.into_body();
        merged_body.into_data_stream().try_collect().await
    }

    #[tokio::test]
    async fn sends_the_remainder_as_a_shorter_chunk() {
        let chunks = (0..=CHUNKS_PER_MERGE).map(|_| Ok("x".to_owned()));

        let merged_chunks = merge_chunks(chunks.collect()).await.unwrap();

        assert_eq!(merged_chunks, [&"x".repeat(CHUNKS_PER_MERGE), "x"]);
    }

    #[tokio::test]
    async fn fails_when_the_body_fails() {
        let chunks = vec![Ok("x".to_owned()), Err(io::Error::other("database failed"))];

        let error = merge_chunks(chunks).await.unwrap_err();

        assert_eq!(error.to_string(), "database failed");
    }
}
