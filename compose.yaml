name: housewarm

services:
  server:
    build: server
    env_file: server/.env
    # The port mapping and the volumes depend on these values, so they override server/.env.
    environment:
      HOUSEWARM_LISTEN_ADDRESS: 0.0.0.0
      HOUSEWARM_PORT: '4000'
      HOUSEWARM_DATA_DIRECTORY: /var/lib/housewarm
    # Only the host's reverse proxy can reach this port.
    ports:
      - '127.0.0.1:4000:4000'
    # Bind mounts let an admin open the database with the host's sqlite3 console.
    volumes:
      - /var/lib/housewarm:/var/lib/housewarm
      - /var/backups/housewarm:/var/backups/housewarm
    restart: unless-stopped
    init: true
    # Longer than the 10 s for which the server drains requests.
    stop_grace_period: 30s
    read_only: true
    tmpfs: /tmp
    cap_drop: [ALL]
    security_opt: ['no-new-privileges:true']
    # Unlike the default driver, this one rotates its files.
    logging:
      driver: local
