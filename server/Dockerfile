FROM rust:1.95-bookworm AS build
WORKDIR /build
COPY . .
# The query macros read .sqlx/, so the build needs no database.
ENV SQLX_OFFLINE=true
RUN --mount=type=cache,target=/usr/local/cargo/registry \
    --mount=type=cache,target=/build/target \
    cargo build --release --locked && cp target/release/jackstand-server /usr/local/bin/

FROM debian:bookworm-slim
RUN apt-get update \
    && apt-get install --yes --no-install-recommends ca-certificates \
    && rm -rf /var/lib/apt/lists/* \
    && useradd --uid 10001 jackstand \
    && install --directory --owner jackstand /var/lib/jackstand/media
COPY --from=build /usr/local/bin/jackstand-server /usr/local/bin/
USER 10001
ENV BIND_ADDRESS=0.0.0.0:3000 MEDIA_DIRECTORY=/var/lib/jackstand/media
VOLUME /var/lib/jackstand/media
EXPOSE 3000
ENTRYPOINT ["jackstand-server"]
