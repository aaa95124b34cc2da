import { build, type BuildOptions } from "esbuild";
import { ROOT_DIRECTORY } from "../project-paths";

/** Bundles `entryPath` into one classic script. esbuild escapes `</script` in its output. */
export async function bundleScript(entryPath: string, options: BuildOptions = {}): Promise<string> {
  const { outputFiles } = await build({
    absWorkingDir: ROOT_DIRECTORY,
    entryPoints: [entryPath],
    bundle: true,
    minify: true,
    format: "iife",
    target: ["safari16.4", "chrome100"],
    ...options,
    write: false,
  });
  return outputFiles.map((file) => file.text).join("");
}

interface HtmlPage {
  title: string;
  contentSecurityPolicy: string;
  style: string;
  body: string;
  script: string;
}

export function renderHtmlPage(page: HtmlPage): string {
  return `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${page.contentSecurityPolicy}">
<meta name="viewport" content="width=device-width, initial-scale=1, maximum-scale=1">
<title>${page.title}</title>
<style>${page.style}</style>
</head>
<body>${page.body}<script>${page.script}</script></body>
</html>
`;
}
