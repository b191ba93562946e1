declare module '*.fst' {
  const asset: number | string;
  export default asset;
}
