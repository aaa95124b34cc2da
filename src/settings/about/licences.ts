export interface LicensedComponent {
  name: string;
  /** Null for a font, and for a library that is compiled into Pyodide. */
  version: string | null;
  /** An SPDX expression. */
  licenceId: string;
  sourceUrl: string;
  /** An index into `Licences.texts`, since many components share one text. */
  textIndex: number;
}

export interface Licences {
  components: LicensedComponent[];
  texts: string[];
}

/** Required on first use, so that launching the app does not evaluate the texts. */
export function getLicences(): Licences {
  return require("@generated/licences.json");
}
