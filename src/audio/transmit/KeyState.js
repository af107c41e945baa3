/** The one talk key that the screen, remotes, notification and floating window share. */
export default class KeyState {
  constructor(onChange) {
    this.onChange = onChange;
    this.heldSources = new Set();
    this.isLatched = false;
  }

  get isKeyed() {
    return this.isLatched || this.heldSources.size > 0;
  }

  /** Any source can end a transmission: a toggle unkeys, and a hold takes over a latch. */
  press(source, style) {
    if (style === 'toggle') {
      this.isLatched = !this.isKeyed;
      this.heldSources.clear();
    } else {
      this.isLatched = false;
      this.heldSources.add(source);
    }
    this.onChange();
  }

  release(source) {
    if (this.heldSources.delete(source)) {
      this.onChange();
    }
  }

  releaseAll() {
    if (this.isKeyed) {
      this.isLatched = false;
      this.heldSources.clear();
      this.onChange();
    }
  }
}
