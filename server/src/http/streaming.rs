//! A response body that is compressed and sent while its remainder is still being produced.

use std::io::{self, BufWriter, ErrorKind, Write};

use axum::body::Body;
use tokio::runtime::Handle;
use tokio::sync::mpsc::{UnboundedSender, unbounded_channel};
use tokio::task::spawn_blocking;
use tokio_stream::wrappers::UnboundedReceiverStream;
use tracing::Instrument;

const CHUNK_BYTES: usize = 64 * 1024;

pub struct BodyWriter(UnboundedSender<anyhow::Result<Vec<u8>>>);

impl Write for BodyWriter {
    fn write(&mut self, bytes: &[u8]) -> io::Result<usize> {
        match self.0.send(Ok(bytes.to_vec())) {
            Ok(()) => Ok(bytes.len()),
            Err(_) => Err(ErrorKind::BrokenPipe.into()),
        }
    }

    fn flush(&mut self) -> io::Result<()> {
        Ok(())
    }
}

/// Runs `write_body` on a thread of its own; an error aborts the response. Writes never wait, so a
/// slow client holds no database connection, and `write_body` must bound the size of its output.
pub fn stream_body<F>(write_body: impl FnOnce(BufWriter<BodyWriter>) -> F) -> Body
where
    F: Future<Output = anyhow::Result<()>> + Send + 'static,
{
    let (sender, receiver) = unbounded_channel();
    let writer = BufWriter::with_capacity(CHUNK_BYTES, BodyWriter(sender.clone()));
    let writing = write_body(writer);
    let task = async move {
        if let Err(error) = writing.await
            && !sender.is_closed()
        {
            tracing::error!("cannot write the response body: {error:#}");
            let _ = sender.send(Err(error));
        }
    };
    // Tokio runs a woken task on its waker's thread, so a spawned task would take turns with gzip.
    let task = task.in_current_span();
    spawn_blocking(|| Handle::current().block_on(task));
    Body::from_stream(UnboundedReceiverStream::new(receiver))
}
