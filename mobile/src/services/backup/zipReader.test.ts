import { zipSync } from 'fflate';

import { openZip } from './zipReader';

/** Only an index and its end record, whose count wraps round as some tools' does. */
function indexOf(count) {
  const alone = Buffer.from(zipSync({ a: new Uint8Array() }, { level: 0 }));
  const record = alone.subarray(alone.indexOf('PK\x01\x02'), -22);
  const end = alone.subarray(-22);
  end.writeUInt16LE(count % 65_536, 10);
  end.writeUInt32LE(count * record.length, 12);
  end.writeUInt32LE(0, 16);
  return Buffer.concat([Buffer.alloc(count * record.length, record), end]);
}

test.each([
  [10_000, 'foreign', 1_000_000],
  [10_001, 'tooManyEntries', 1_000_000],
  [65_537, 'tooManyEntries', 4_000_000],
  [300_000, 'tooManyEntries', 100_000],
])('an index of %i entries is refused as %s', async (count, fault, mostBytesRead) => {
  const zip = indexOf(count);
  let bytesRead = 0;
  const read = async (offset, length) => {
    bytesRead += length;
    return new Uint8Array(zip.subarray(offset, offset + length));
  };
  // Building an entry decodes its name.
  const decode = jest.spyOn(TextDecoder.prototype, 'decode');

  await expect(openZip({ size: zip.length, read })).rejects.toMatchObject({ fault });

  const wasBuilt = decode.mock.calls.length > 1;
  decode.mockRestore();
  expect(wasBuilt).toBe(fault !== 'tooManyEntries');
  expect(bytesRead).toBeLessThan(mostBytesRead);
});
