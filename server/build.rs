fn main() {
    // `sqlx::migrate!` embeds this directory, and cargo does not otherwise notice a new file in it.
    println!("cargo::rerun-if-changed=migrations");
}
