import { configureGlobal } from 'fast-check';

configureGlobal({ seed: Number(process.env.SEED ?? 8), numRuns: Number(process.env.RUNS ?? 300) });
