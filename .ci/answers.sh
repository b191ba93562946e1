# Real files with known answers, which are kept beside the repository.

if [[ ! -d ../shared ]]; then
  echo 'Skipped: there is no ../shared folder.'
  exit
fi

../shared/check reported
../shared/check traces --only .vcd.expected
../shared/check traces --only .fst.expected
../shared/check buses riscv detect
