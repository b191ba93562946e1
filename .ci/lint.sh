# Every linter and the type checker.

npm run lint
npm run typecheck
git ls-files -z .ci/run '*.sh' | xargs -0 shellcheck --shell bash

cargo fmt --all --check
cargo clippy --workspace --all-targets --all-features -- -D warnings
for target in wasm32-unknown-unknown aarch64-apple-ios aarch64-linux-android; do
  cargo clippy --package trace-engine-ffi --target "$target" -- -D warnings
done
