ARG NODE_VERSION=22

# The full image has the compiler that better-sqlite3 needs when it finds no prebuilt binary.
FROM node:${NODE_VERSION}-bookworm AS builder
WORKDIR /opt/housewarm/server
COPY package.json package-lock.json ./
RUN npm ci
COPY tsconfig.json tsconfig.build.json ./
COPY src src
RUN npm run build && npm prune --omit=dev

FROM node:${NODE_VERSION}-bookworm-slim
# VACUUM writes a temporary file as large as the database, so SQLITE_TMPDIR is on the data volume.
# Without a fixed MALLOC_MMAP_THRESHOLD_, each thread's allocator retains its freed photo buffers.
ENV NODE_ENV=production \
    MALLOC_MMAP_THRESHOLD_=1048576 \
    HOUSEWARM_LISTEN_ADDRESS=0.0.0.0 \
    HOUSEWARM_DATA_DIRECTORY=/var/lib/housewarm \
    SQLITE_TMPDIR=/var/lib/housewarm
RUN install -d -o node -g node -m 700 /var/lib/housewarm /var/backups/housewarm

# Root owns the code, so the server cannot modify it.
WORKDIR /opt/housewarm/server
COPY package.json ./
COPY assets assets
COPY migrations migrations
COPY --from=builder /opt/housewarm/server/node_modules node_modules
COPY --from=builder /opt/housewarm/server/dist dist

USER node
EXPOSE 4000
HEALTHCHECK --start-period=30s --timeout=10s \
    CMD ["node", "-e", "fetch('http://127.0.0.1:4000/health').then(({ ok }) => process.exit(ok ? 0 : 1))"]
CMD ["node", "--no-allocation-site-pretenuring", "dist/index.js"]
