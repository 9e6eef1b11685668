/** The program in `article/` as text, since Hermes keeps no source. `scripts/buildSandbox.cjs` writes it. */
declare const script: string;
export default script;
