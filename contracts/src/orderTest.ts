import type {TestConfig} from 'yup';

type Comparable = string | number | undefined;

/** A Yup test that the value is not less than its sibling `lowerFieldName`, when both are set. */
export function createOrderTest(
  lowerFieldName: string,
): TestConfig<Comparable> {
  return {
    name: 'order',
    message: `\${path} must not precede ${lowerFieldName}`,
    test(value, {parent}) {
      const lowerValue = (parent as Record<string, Comparable>)[lowerFieldName];
      return (
        value === undefined ||
        lowerValue === undefined ||
        typeof lowerValue !== typeof value ||
        value >= lowerValue
      );
    },
  };
}
