import { fileURLToPath } from 'node:url';

import type { SqliteConnection } from '@/platform/sqlite';
import { createTestPlatform, type TestPlatform } from '@test/create-test-platform';
import { NodeSqliteStorage } from '@test/node/node-sqlite-storage';

/** An error fails one operation. A process death fails that operation and every later one, so no cleanup runs. */
export type FaultKind = 'error' | 'process death';

const FILE_OPERATIONS = [
  'getAvailableBytes',
  'exists',
  'createDirectory',
  'listNames',
  'getFileSize',
  'calculateSha256',
  'readBytes',
  'readText',
  'writeText',
  'writeBytes',
  'copy',
  'move',
  'delete',
] as const;

/** A platform with a database file, on which one file or database operation can be made to fail. */
export class FaultInjector {
  readonly platform: TestPlatform = createTestPlatform();
  /** The operation that failed, or null when the fault's index was never reached. */
  failedOperation: string | null = null;
  private fault: { kind: FaultKind; remainingCount: number } | null = null;
  private readonly connections = new Set<SqliteConnection>();

  constructor() {
    const { files } = this.platform;
    const sqlite = new NodeSqliteStorage(fileURLToPath(`${files.dataDirectory}/SQLite/app.db`));
    this.platform.sqlite = sqlite;
    for (const name of FILE_OPERATIONS) this.interceptMethod(files, name);
    this.interceptMethod(sqlite, 'moveDatabaseFiles');
    sqlite.beforeStatement = (sql) => this.beginOperation(sql.slice(0, 40));
    this.trackConnections(sqlite);
  }

  /** `operationIndex` counts from this call. */
  scheduleFault(kind: FaultKind, operationIndex: number): void {
    this.fault = { kind, remainingCount: operationIndex };
  }

  clearFault(): void {
    this.fault = null;
  }

  /** Drops every connection with no COMMIT or ROLLBACK statement, as the end of the process does. */
  async endProcess(): Promise<void> {
    this.clearFault();
    for (const connection of this.connections) await connection.closeAsync();
  }

  private beginOperation(description: string): void {
    if (!this.fault || this.fault.remainingCount-- > 0) return;
    this.failedOperation ??= description;
    if (this.fault.kind === 'error') this.clearFault();
    throw new Error(`Injected fault in ${description}`);
  }

  private interceptMethod<Target extends object>(target: Target, name: keyof Target & string): void {
    const method = target[name] as (...parameters: unknown[]) => Promise<unknown>;
    Reflect.set(target, name, async (...parameters: unknown[]) => {
      this.beginOperation(name);
      return method.apply(target, parameters);
    });
  }

  private trackConnections(sqlite: NodeSqliteStorage): void {
    const openConnection = sqlite.openConnection.bind(sqlite);
    sqlite.openConnection = async () => {
      this.beginOperation('openConnection');
      const { getAllAsync, closeAsync } = await openConnection();
      const connection: SqliteConnection = {
        getAllAsync,
        closeAsync: async () => {
          if (this.connections.delete(connection)) await closeAsync();
        },
      };
      this.connections.add(connection);
      return connection;
    };
  }
}
