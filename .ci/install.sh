# System packages, the pinned compilers and node_modules. Expects Debian with Node and micromamba.

packages=(chromium fonts-noto-cjk g++ gcc gcc-aarch64-linux-gnu iverilog libc6-dev libc6-dev-arm64-cross postgresql qemu-user ruby shellcheck)
installed=$(dpkg-query --show --showformat '${db:Status-Status}\n' "${packages[@]}" 2>/dev/null | grep -cx installed || true)
if ((installed < ${#packages[@]})); then
  apt-get update -qq
  DEBIAN_FRONTEND=noninteractive apt-get install -qq --no-install-recommends "${packages[@]}"
fi

# toolchain FOLDER VERSION PACKAGE...
toolchain() {
  local prefix=$TOOLCHAINS/$1 version=$2
  shift 2
  for package; do
    compgen -G "$prefix/conda-meta/$package-$version-*.json" >/dev/null ||
      micromamba create --yes --quiet --prefix "$prefix" --channel conda-forge "${@/%/=$version}"
  done
}

# engine.wasm is compared byte for byte, so it must come from this very compiler.
toolchain rust 1.93.1 rust rust-std-{wasm32-unknown-unknown,aarch64-{apple-ios,linux-android,unknown-linux-gnu}}
toolchain kotlin 2.3.20 kotlin

npm ci --prefer-offline --no-audit --no-fund
cargo fetch --locked
