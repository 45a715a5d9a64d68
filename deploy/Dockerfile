# Build from the repository root. The `server` target runs the API, the worker, beat and
# migrations; the `proxy` target terminates TLS and serves the web client.

FROM node:20-bookworm-slim AS web-build
WORKDIR /build
COPY package.json package-lock.json .npmrc ./
COPY patches patches
RUN npm ci --no-audit --no-fund
COPY global.css nativewind-env.d.ts tailwind.config.js tsconfig.json vite.config.mjs ./
COPY src src
COPY web web
ARG VITE_GOOGLE_MAPS_KEY
ARG VITE_GOOGLE_MAP_ID
RUN npm run build:web && npm run build:dashboard

FROM python:3.11-slim-bookworm AS server-build
RUN pip install --no-cache-dir 'poetry>=2.2,<3'
WORKDIR /app
COPY server/pyproject.toml server/poetry.lock server/poetry.toml ./
RUN poetry install --only main --no-root --compile --no-interaction
COPY server/alembic.ini ./
COPY server/migrations migrations
COPY server/caskline caskline
RUN poetry install --only-root --no-interaction && python -m compileall -q caskline

FROM python:3.11-slim-bookworm AS server
RUN useradd --uid 10001 --create-home caskline \
    && install --directory --owner caskline /var/lib/caskline/media /var/lib/caskline/beat
WORKDIR /app
COPY --from=server-build /app .
COPY --from=web-build /build/out/dashboard dashboard
# Without the MALLOC settings, glibc keeps large freed buffers in each thread's arena.
ENV PATH=/app/.venv/bin:$PATH \
    MALLOC_ARENA_MAX=2 \
    MALLOC_MMAP_THRESHOLD_=1048576 \
    PYTHONUNBUFFERED=1 \
    DASHBOARD_DIRECTORY=/app/dashboard \
    MEDIA_DIRECTORY=/var/lib/caskline/media
USER caskline
# Otherwise each new container would build the geocoder's index at its first use.
RUN python -c 'from caskline.geocoding.gazetteer import prepare_gazetteer; prepare_gazetteer()'
EXPOSE 8000
# The keep-alive timeout exceeds the proxy's, so the proxy never reuses a connection being closed.
CMD ["uvicorn", "caskline.main:app", "--host=0.0.0.0", "--log-level=warning", \
     "--no-server-header", "--timeout-keep-alive=75", "--timeout-graceful-shutdown=20", \
     "--ws-max-size=8192"]

FROM caddy:2-alpine AS proxy
COPY deploy/Caddyfile /etc/caddy/Caddyfile
COPY --from=web-build /build/out/web /srv/web
