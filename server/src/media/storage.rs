//! The layout of `MEDIA_DIRECTORY`. Every path is built from UUIDs, never from a client's text.

use std::fs::{self, File};
use std::io::{self, ErrorKind};
use std::path::{Path, PathBuf};
use std::sync::Arc;
use std::time::Duration;

use tempfile::NamedTempFile;
use uuid::Uuid;

/// Inside the root directory, because a rename is atomic only within one file system.
const TEMPORARY_DIRECTORY_NAME: &str = "incoming";
/// Far above the request timeout, so that only the files of a killed process reach it.
const MAX_TEMPORARY_FILE_AGE: Duration = Duration::from_hours(24);

#[derive(Clone)]
pub struct MediaStorage {
    root_directory: Arc<Path>,
}

impl MediaStorage {
    /// Creates `root_directory` if it is missing, and fails if it is not writable.
    pub fn open(root_directory: &Path) -> io::Result<Self> {
        let storage = Self {
            root_directory: root_directory.into(),
        };
        create_file_in(&storage.get_temporary_directory())?;
        Ok(storage)
    }

    pub(super) fn get_file_path(&self, account_id: Uuid, id: Uuid) -> PathBuf {
        self.get_account_directory(account_id).join(id.to_string())
    }

    /// The file is removed when it is dropped, as by a cancelled request.
    pub(super) async fn create_temporary_file(&self) -> io::Result<NamedTempFile> {
        self.run_blocking(|storage| create_file_in(&storage.get_temporary_directory()))
            .await
    }

    /// Renames `file` to its final path. Its content and its name are durable on return.
    pub(super) async fn persist_file(
        &self,
        file: NamedTempFile,
        account_id: Uuid,
        id: Uuid,
    ) -> io::Result<()> {
        self.run_blocking(move |storage| {
            let account_directory = storage.get_account_directory(account_id);
            fs::create_dir_all(&account_directory)?;
            file.as_file().sync_all()?;
            file.persist(storage.get_file_path(account_id, id))?;
            File::open(account_directory)?.sync_all()?;
            File::open(&storage.root_directory)?.sync_all()
        })
        .await
    }

    pub(super) async fn remove_account_directory(&self, account_id: Uuid) -> io::Result<()> {
        ignore_not_found(tokio::fs::remove_dir_all(self.get_account_directory(account_id)).await)
    }

    pub async fn prune_temporary_files(&self) -> io::Result<()> {
        self.run_blocking(|storage| {
            ignore_not_found(remove_expired_files(&storage.get_temporary_directory()))
        })
        .await
    }

    fn get_account_directory(&self, account_id: Uuid) -> PathBuf {
        self.root_directory.join(account_id.to_string())
    }

    fn get_temporary_directory(&self) -> PathBuf {
        self.root_directory.join(TEMPORARY_DIRECTORY_NAME)
    }

    async fn run_blocking<T: Send + 'static>(
        &self,
        task: impl FnOnce(Self) -> io::Result<T> + Send + 'static,
    ) -> io::Result<T> {
        let storage = self.clone();
        tokio::task::spawn_blocking(|| task(storage)).await?
    }
}

fn create_file_in(directory: &Path) -> io::Result<NamedTempFile> {
    fs::create_dir_all(directory)?;
    NamedTempFile::new_in(directory)
}

fn remove_expired_files(directory: &Path) -> io::Result<()> {
    for entry in fs::read_dir(directory)? {
        // An upload or another instance may move the file meanwhile.
        ignore_not_found(remove_file_if_expired(&entry?.path()))?;
    }
    Ok(())
}

fn remove_file_if_expired(path: &Path) -> io::Result<()> {
    let age = fs::metadata(path)?
        .modified()?
        .elapsed()
        .unwrap_or_default();
    if age > MAX_TEMPORARY_FILE_AGE {
        fs::remove_file(path)?;
    }
    Ok(())
}

fn ignore_not_found(result: io::Result<()>) -> io::Result<()> {
    match result {
        Err(error) if error.kind() == ErrorKind::NotFound => Ok(()),
        result => result,
    }
}
