# Runs a command with DATABASE_URL naming a throwaway PostgreSQL cluster on a free loopback port.
set -euo pipefail

programs=$(printf '%s\n' /usr/lib/postgresql/*/bin | sort --version-sort | tail -1)
cluster=$(mktemp -d)
port=$(node -e 'const probe = net.createServer().listen(0, "127.0.0.1", () => {
  console.log(String(probe.address().port));
  probe.close();
})')

# PostgreSQL refuses to run as root.
owner=()
if ((EUID == 0)); then
  chown postgres "$cluster"
  owner=(setpriv --reuid postgres --regid postgres --init-groups)
fi
postgres() { env --chdir "$cluster" PGDATA="$cluster/data" "${owner[@]}" "$programs/$1" "${@:2}" >/dev/null; }

trap 'postgres pg_ctl stop --mode immediate || true; rm -rf "$cluster"' EXIT
postgres initdb --username postgres --auth trust --no-locale --encoding UTF8 --no-sync
postgres pg_ctl start --log log --options "-h 127.0.0.1 -p $port -k $cluster"

DATABASE_URL=postgres://postgres@127.0.0.1:$port/postgres "$@"
