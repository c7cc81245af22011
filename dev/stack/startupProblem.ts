/** Something that the developer can put right. It is printed as one line, with no stack. */
export class StartupProblem extends Error {}

export const exitOnProblem = (error: unknown): never => {
  console.error(error instanceof StartupProblem ? error.message.replace(/\s*\n\s*/g, ' ') : error);
  process.exit(1);
};
