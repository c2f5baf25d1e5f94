import { isObject } from './guards';

export const PRO_PRODUCT_ID = 'app.plusminute.pro';

export interface Entitlement {
  isPro: boolean;
  productId: string;
  purchasedAt: string | null;
  lastVerifiedAt: string | null;
}

export const FREE_ENTITLEMENT: Entitlement = {
  isPro: false,
  productId: PRO_PRODUCT_ID,
  purchasedAt: null,
  lastVerifiedAt: null,
};

export function isEntitlement(value: unknown): value is Entitlement {
  return (
    isObject(value) &&
    typeof value.isPro === 'boolean' &&
    typeof value.productId === 'string' &&
    [value.purchasedAt, value.lastVerifiedAt].every(
      timestamp => timestamp === null || typeof timestamp === 'string',
    )
  );
}
