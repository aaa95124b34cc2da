// Import this before any schema. Zod otherwise compiles parsers with `new Function` if its probe
// happens to run inside an injected script, and the page's CSP later makes that call throw.
import * as z from "zod";

z.config({ jitless: true });
