/** Something that whoever runs the command can put right. The command line prints its message, with no stack. */
export class SetupError extends Error {}
