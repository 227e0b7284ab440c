import * as fc from "fast-check";

fc.configureGlobal({ seed: 50000, numRuns: 400 });
