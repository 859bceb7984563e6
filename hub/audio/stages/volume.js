/** Scales a block in place. It follows the limiter, so the volume also sets the highest peak. */
export function applyVolume(block, volume) {
  for (let index = 0; index < block.length; index++) block[index] *= volume;
  return block;
}
