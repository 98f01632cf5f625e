import fc from 'fast-check';

fc.configureGlobal({ seed: 6022, numRuns: 300 });
