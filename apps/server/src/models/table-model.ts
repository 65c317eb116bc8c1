import type { Model, ModelStatic, Optional } from 'sequelize';

/**
 * A model over plain records; `instance.get()` returns one. `create` may omit the nullable
 * attributes and `DefaultedKey`. Constraints and defaults are declared in the migrations.
 */
export type TableModel<Row extends object, DefaultedKey extends keyof Row = never> = ModelStatic<
  Model<Row, Optional<Row, DefaultedKey>>
>;
