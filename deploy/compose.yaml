# One machine's deployment. Copy .env.example to .env first; see docs/deployment.md.
name: caskline

x-service: &service
  restart: unless-stopped
  logging:
    driver: local

x-server: &server
  <<: *service
  build:
    context: ..
    dockerfile: deploy/Dockerfile
    target: server
  init: true
  cap_drop: [ALL]
  security_opt: ['no-new-privileges:true']
  env_file: .env
  environment:
    DATABASE_URL: postgresql://caskline:${POSTGRES_PASSWORD:?}@postgres/caskline
    REDIS_URL: redis://redis/0
    SECRET_KEY: ${SECRET_KEY:?}
    WEB_URL: https://${DOMAIN:?}
    API_URL: https://${DOMAIN:?}/api
    WEB_CONCURRENCY: ${API_PROCESS_COUNT:-2}
    # Only the proxy can reach the API, and Docker gives it an address in one of these ranges.
    FORWARDED_ALLOW_IPS: 10.0.0.0/8,172.16.0.0/12,192.168.0.0/16
  volumes:
    - media:/var/lib/caskline/media
  depends_on:
    migrate: { condition: service_completed_successfully }
    redis: { condition: service_healthy }

services:
  proxy:
    <<: *service
    build:
      context: ..
      dockerfile: deploy/Dockerfile
      target: proxy
      args:
        VITE_GOOGLE_MAPS_KEY: ${GOOGLE_MAPS_KEY:-}
        VITE_GOOGLE_MAP_ID: ${GOOGLE_MAP_ID:-}
    environment:
      DOMAIN: ${DOMAIN:?}
      POLICY_SUFFIX: ${GOOGLE_MAPS_KEY:+_with_google_maps}
    ports: ['80:80', '443:443', '443:443/udp']
    volumes:
      - certificates:/data
      - ./well-known:/srv/well-known:ro
    depends_on:
      api: { condition: service_healthy }

  api:
    <<: *server
    stop_grace_period: 30s
    healthcheck:
      test:
        - CMD
        - python
        - -c
        - import urllib.request; urllib.request.urlopen('http://127.0.0.1:8000/health')
      interval: 10s
      timeout: 8s
      start_period: 60s

  worker:
    <<: *server
    command:
      - celery
      - --quiet
      - --app=caskline.worker
      - worker
      - --loglevel=INFO
      - --concurrency=${WORKER_PROCESS_COUNT:-2}
      # In kilobytes. Replacing a process returns the memory that a large import took.
      - --max-memory-per-child=1000000
    stop_grace_period: 2m

  # Run exactly one, or each periodic job is sent twice.
  beat:
    <<: *server
    command:
      - celery
      - --quiet
      - --app=caskline.worker
      - beat
      - --loglevel=INFO
      - --schedule=/var/lib/caskline/beat/schedule
    volumes:
      - beat:/var/lib/caskline/beat

  migrate:
    <<: *server
    command: [alembic, upgrade, head]
    restart: 'no'
    depends_on:
      postgres: { condition: service_healthy }

  postgres:
    <<: *service
    image: postgres:15-bookworm
    command: [postgres, -c, max_connections=200, -c, shared_buffers=1GB]
    shm_size: 1gb
    environment:
      POSTGRES_USER: caskline
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?}
    volumes:
      - database:/var/lib/postgresql/data
    healthcheck:
      # Over TCP, because the image's first start listens on a socket only while it initializes.
      test: [CMD, pg_isready, --host=127.0.0.1, --username=caskline]
      interval: 5s
      start_period: 60s

  redis:
    <<: *service
    image: redis:7-alpine
    command: [redis-server, --appendonly, 'yes']
    volumes:
      - broker:/data
    healthcheck:
      test: [CMD, redis-cli, ping]
      interval: 5s

volumes:
  beat:
  broker:
  certificates:
  database:
  media:
