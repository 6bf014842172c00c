// Property tests are seeded. Set TEST_SEED to try other inputs.
require('fast-check').configureGlobal({
  seed: Number(process.env.TEST_SEED ?? 21),
})
