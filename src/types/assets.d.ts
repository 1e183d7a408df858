declare module "*.ttf" {
  const assetId: number;
  export = assetId;
}
