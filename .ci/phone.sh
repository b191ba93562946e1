# What can be checked of the phone builds with no vendor SDK.

# conda-forge's kotlinc finds its libraries through CONDA_PREFIX.
CONDA_PREFIX=$TOOLCHAINS/kotlin PATH=$TOOLCHAINS/kotlin/bin:$PATH npm run test:phone
