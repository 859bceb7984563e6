/** The sound test. */
export class ChimeSource {
  async open() {
    return { source: { kind: 'test' } };
  }

  begin() {}

  close() {}
}
