import type { Transaction } from '@muster/server/database/transaction';
import type { Scene } from './scene';

export async function seedApplets(_tx: Transaction, _scene: Scene): Promise<void> {}
