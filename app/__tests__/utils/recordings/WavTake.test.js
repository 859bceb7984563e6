import fc from 'fast-check';
import { WavTake } from '../../../utils/recordings/WavTake';

test('the file holds every second sample, clipped, however the sound was cut into pieces', () => {
  const sampleAt = (index) => 1.2 * Math.sin(index / 50);
  fc.assert(
    fc.property(fc.array(fc.nat(60_000), { maxLength: 6 }), (lengths) => {
      const take = new WavTake(44_100, 2);
      let count = 0;
      for (const length of lengths) take.add(Float32Array.from({ length }, () => sampleAt(count++)));
      const bytes = take.toParts().map((part) => Buffer.from(part.buffer, part.byteOffset, part.byteLength));
      const file = Buffer.concat(bytes);

      const keptCount = Math.ceil(count / 2);
      expect([file.readUInt32LE(24), file.readUInt32LE(40), file.length - 44]).toEqual([
        22_050,
        keptCount * 2,
        keptCount * 2,
      ]);
      return Array.from({ length: keptCount }).every((_, index) => {
        const expected = Math.max(-1, Math.min(1, sampleAt(index * 2))) * 32767;
        return Math.abs(file.readInt16LE(44 + index * 2) - expected) <= 1;
      });
    }),
    { seed: 1, numRuns: 12 },
  );
});
