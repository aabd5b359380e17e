// Keeps the type checker from reading the generated file. Its reader validates the records.
declare const records: unknown;
export default records;
