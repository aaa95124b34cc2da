import { countColumn, type Extension } from "@codemirror/state";
import { Decoration, EditorView, MatchDecorator, ViewPlugin } from "@codemirror/view";

const CONTINUATION_COLUMNS = 2;

const hangingIndentDecorator = new MatchDecorator({
  regexp: /^([ \t]*)\S/g,
  decorate(add, from, _to, [, indentation = ""], view) {
    const width = `${countColumn(indentation, view.state.tabSize) + CONTINUATION_COLUMNS}ch`;
    add(from, from, Decoration.line({ attributes: { style: `--hanging-indent: ${width}` } }));
  },
});

/** Indents the continuation of a wrapped line, so that it does not appear to end its block. */
const hangingIndent = ViewPlugin.define(
  (view) => ({
    decorations: hangingIndentDecorator.createDeco(view),
    update(update) {
      if (update.docChanged || update.viewportChanged) {
        this.decorations = hangingIndentDecorator.createDeco(update.view);
      }
    },
  }),
  { decorations: (plugin) => plugin.decorations },
);

export const lineWrapping: Extension = [EditorView.lineWrapping, hangingIndent];
