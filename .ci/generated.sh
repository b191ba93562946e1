# The committed engine.wasm and messages.ts are what the engine's source builds.

before=$(git diff --binary)
npm run build:engine
if [[ $(git diff --binary) != "$before" ]]; then
  git status --short
  echo 'Generated files were stale. Commit what npm run build:engine has just written.' >&2
  exit 1
fi
