import fc from "fast-check";
import { expect, test, vi } from "vitest";
import { getFileId, getValue, launchProjects } from "@test/project-fixtures";

// The model is a list of plain objects, most recently edited first. Each step changes the model
// and the store in the same way.

function getUniqueName(models, name) {
  const candidates = [name, ...models.map((_, index) => `${name} (${index + 2})`)];
  return candidates.find((candidate) => models.every((model) => model.name !== candidate));
}

function markEdited(context, model) {
  context.models = [model, ...context.models.filter((other) => other !== model)];
}

function addModel(context, id, { name, ...fields }) {
  const uniqueName = getUniqueName(context.models, name);
  markEdited(context, { ...structuredClone(fields), id, name: uniqueName, favourite: false });
}

const projectSteps = {
  async rename(context, model, { name }) {
    await context.app.projects.rename(model.id, name);
    const others = context.models.filter((other) => other !== model);
    model.name = getUniqueName(others, name);
  },
  async favourite(context, model) {
    model.favourite = !model.favourite;
    await context.app.projects.setFavourite(model.id, model.favourite);
  },
  async duplicate(context, model) {
    addModel(context, getValue(await context.app.projects.duplicate(model.id)).id, model);
  },
  async remove(context, model) {
    await context.app.projects.remove(model.id);
    context.models = context.models.filter((other) => other !== model);
  },
  async writeData(context, model, { dataFiles }) {
    await context.app.projects.open(model.id);
    context.app.projects.replaceDataFiles(model.id, dataFiles);
    model.dataFiles = dataFiles;
  },
};

function hasOtherFile(model, fileName, ignoredFile) {
  return model.files.some((file) => file !== ignoredFile && file.fileName === fileName);
}

/** `apply` returns the model's files after the step, or null when the rules refuse it. */
const fileSteps = {
  edit: {
    run: (projects, id, fileId, { content }) => projects.editFile(id, fileId, content),
    apply: (model, file, { content }) =>
      model.files.map((other) => (other === file ? { ...file, content } : other)),
  },
  addFile: {
    run: (projects, id, _fileId, { fileName }) => projects.addFile(id, fileName),
    apply: (model, _file, { fileName }) =>
      hasOtherFile(model, fileName)
        ? null
        : [...model.files, { fileName, content: "", isEntry: false }],
  },
  renameFile: {
    run: (projects, id, fileId, { fileName }) => projects.renameFile(id, fileId, fileName),
    apply: (model, file, { fileName }) =>
      hasOtherFile(model, fileName, file)
        ? null
        : model.files.map((other) => (other === file ? { ...file, fileName } : other)),
  },
  deleteFile: {
    run: (projects, id, fileId) => projects.deleteFile(id, fileId),
    apply: (model, file) => (file.isEntry ? null : model.files.filter((other) => other !== file)),
  },
  setEntry: {
    run: (projects, id, fileId) => projects.setEntryFile(id, fileId),
    apply: (model, file) => model.files.map((other) => ({ ...other, isEntry: other === file })),
  },
};

async function runFileStep(context, model, step) {
  const { projects } = context.app;
  const file = model.files[step.fileIndex % model.files.length];
  const fileId = getFileId(getValue(await projects.open(model.id)), file.fileName);
  const outcome = fileSteps[step.kind].run(projects, model.id, fileId, step);
  const files = fileSteps[step.kind].apply(model, file, step);
  expect(outcome.isOk).toBe(files !== null);
  const isUnchanged = step.kind === "edit" && step.content === file.content;
  if (files !== null && !isUnchanged) {
    model.files = files;
    markEdited(context, model);
  }
}

async function restartApp(context) {
  context.app.keyValueStore.remainingWriteCount = Infinity;
  await context.app.storage.flush();
  context.app = await context.app.restart();
}

const appSteps = {
  create(context, { name }) {
    const files = [{ fileName: "main.py", content: "", isEntry: true }];
    addModel(context, context.app.projects.create({ name }).id, { name, files, dataFiles: [] });
  },
  wait: (_context, { durationMs }) => vi.advanceTimersByTimeAsync(durationMs),
  failWrites(context, { fileIndex }) {
    context.app.keyValueStore.remainingWriteCount = fileIndex;
  },
  restart: restartApp,
};

async function runStep(context, step) {
  const model = context.models[step.projectIndex % context.models.length];
  if (step.kind in appSteps) {
    await appSteps[step.kind](context, step);
  } else if (model && step.kind in projectSteps) {
    await projectSteps[step.kind](context, model, step);
  } else if (model) {
    await runFileStep(context, model, step);
  }
}

async function expectStoreToMatchModel({ app, models }) {
  expect(app.projects.summaries.getState()).toMatchObject(
    models.map(({ name, favourite, files }) => ({ name, favourite, fileCount: files.length })),
  );
  const outcomes = await Promise.all(models.map(({ id }) => app.projects.read(id)));
  expect(outcomes.map(getValue)).toMatchObject(models);
}

const stepArbitrary = fc.record({
  kind: fc.constantFrom(...Object.keys({ ...appSteps, ...projectSteps, ...fileSteps }), "create"),
  projectIndex: fc.nat(5),
  fileIndex: fc.nat(3),
  name: fc.constantFrom("Calc", "Calc (2)", "Notes"),
  fileName: fc.constantFrom("main.py", "a.py", "b.py"),
  content: fc.string({ unit: "binary", maxLength: 8 }),
  durationMs: fc.constantFrom(500, 1000, 6000),
  dataFiles: fc.uniqueArray(
    fc.record(
      { fileName: fc.constantFrom("a.txt", "b.txt"), base64: fc.constantFrom("", "YQ==") },
      { noNullPrototype: true },
    ),
    { selector: ({ fileName }) => fileName },
  ),
});

test("random operations, write failures and restarts agree with a simple model", async () => {
  vi.useFakeTimers();
  const stepsArbitrary = fc.array(stepArbitrary, { maxLength: 60, size: "max" });
  const property = fc.asyncProperty(stepsArbitrary, async (steps) => {
    vi.clearAllTimers();
    const context = { app: await launchProjects(), models: [] };
    for (const step of steps) {
      await runStep(context, step);
      await expectStoreToMatchModel(context);
    }
    await restartApp(context);
    await expectStoreToMatchModel(context);
    const expectedKeyCount = context.models.reduce(
      (sum, { files, dataFiles }) => sum + 1 + files.length + dataFiles.length,
      0,
    );
    const keys = await context.app.storage.listKeys();
    expect(keys.filter((key) => key.includes(":project:"))).toHaveLength(expectedKeyCount);
  });
  await fc.assert(property, { seed: 20_260_101, numRuns: 200 });
});
