/** The product identifier of each paid plan, the same in App Store Connect and the Play Console. */
export const PRODUCT_IDS = {
  lifetime: 'app.hearthbook.lifetime',
  yearly: 'app.hearthbook.yearly',
};
