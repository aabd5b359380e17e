export type FileNode = Blob | 'directory';

/** Keeps the preview's files in IndexedDB, by URI. */
export interface FileNodeStore {
  loadNodes(): Promise<Map<string, FileNode>>;
  saveNode(uri: string, node: FileNode): Promise<unknown>;
  deleteNode(uri: string): Promise<unknown>;
}

const STORE_NAME = 'nodes';

function waitForRequest<Result>(request: IDBRequest<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(request.error);
  });
}

export async function openFileNodeStore(): Promise<FileNodeStore> {
  const openRequest = indexedDB.open('pattern-calendar-files');
  openRequest.onupgradeneeded = () => openRequest.result.createObjectStore(STORE_NAME, { keyPath: 'uri' });
  const database = await waitForRequest(openRequest);
  const getStore = (): IDBObjectStore =>
    database.transaction(STORE_NAME, 'readwrite').objectStore(STORE_NAME);
  return {
    async loadNodes() {
      const records = await waitForRequest<{ uri: string; node: FileNode }[]>(getStore().getAll());
      return new Map(records.map(({ uri, node }) => [uri, node]));
    },
    saveNode: (uri, node) => waitForRequest(getStore().put({ uri, node })),
    deleteNode: (uri) => waitForRequest(getStore().delete(uri)),
  };
}
