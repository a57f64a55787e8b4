import * as fc from 'fast-check';
import { strToU8 } from 'fflate';

import { runToCompletion } from '../steps';
import { createByteSource, readRange } from './inputFile';
import { readJson } from './jsonReader';

describe('readJson', () => {
  it('returns what JSON.parse returns, for any layout and chunk size', () => {
    const record = fc.jsonValue({ stringUnit: fc.constantFrom(...'"\\{}[],a🚲'), maxDepth: 3 });
    const document = fc.oneof(record, fc.dictionary(fc.string(), fc.array(record)));
    fc.assert(
      fc.property(document, fc.nat(2), fc.integer({ min: 1, max: 40 }), (value, indent, size) => {
        const json = JSON.stringify(value, null, indent);
        const source = createByteSource(strToU8(json));
        const { sizeBytes } = source;
        const file = {
          path: '',
          sizeBytes,
          readChunks: () => readRange(source, 0, sizeBytes, size),
        };

        expect(runToCompletion(readJson(file))).toEqual(JSON.parse(json));
      }),
      { seed: 1, numRuns: 500 },
    );
  });
});
