# Real files with known answers, which are kept beside the repository.

if [[ ! -d ../shared ]]; then
  echo 'Skipped: there is no ../shared folder.'
  exit
fi

../shared/check traces reported
../shared/check buses riscv detect
../shared/check gtkw
