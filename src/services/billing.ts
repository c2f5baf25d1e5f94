/** `unavailable`: offline, timed out or failed. `refused`: cancelled or declined. */
export type BillingErrorCode = 'unavailable' | 'refused';

export class BillingError extends Error {
  constructor(
    readonly code: BillingErrorCode,
    detail: string,
  ) {
    super(`Billing ${code}: ${detail}`);
  }
}

/** `pending` awaits approval or a cash payment, and unlocks nothing. */
export type PurchaseOutcome = 'purchased' | 'pending';

/** Every call resolves or rejects with a BillingError. */
export interface Billing {
  /** The localized price of Pro. */
  getPrice(): Promise<string>;
  buy(): Promise<PurchaseOutcome>;
  /** Resolves the owned product ids. May prompt for the store's credentials. */
  restore(): Promise<string[]>;
  /** Resolves the owned product ids without a prompt. Rejects when offline. */
  getOwned(): Promise<string[]>;
}
