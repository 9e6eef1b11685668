import type { Network } from '@/core/ports';

const METERED_ALLOWANCE_BYTES = 20_000_000;

export class AllowanceReached extends Error {
  constructor(readonly downloadedBytes: number) {
    super('The next page would pass the allowance for a metered network');
  }
}

/** Counts what a pull downloads over a metered network. */
export class Meter {
  bytes = 0;
  private metered = false;

  constructor(
    private readonly network: Network,
    private readonly unlimited: boolean,
  ) {}

  /** Throws `AllowanceReached` unless a reply of this size may be asked for. */
  async permit(expectedBytes: number): Promise<void> {
    this.metered = (await this.network.current()).metered;
    if (this.metered && !this.unlimited && this.bytes + expectedBytes > METERED_ALLOWANCE_BYTES) {
      throw new AllowanceReached(this.bytes);
    }
  }

  count(bytes: number): void {
    if (this.metered) this.bytes += bytes;
  }
}
