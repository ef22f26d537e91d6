import { Linter } from 'eslint';
import config from '../../eslint.config';

const refusalsOf = jsx =>
  new Linter()
    .verify(`export const Example = () => ${jsx};`, config, 'src/pages/Example.tsx')
    .filter(({ fatal, message }) => fatal || message.startsWith('Text must lie inside'));

test.each([
  "<Screen actions={<>{' '}<Button /></>} />",
  '<View><Icon /> <Icon /></View>',
  '<Animated.View>words</Animated.View>',
  "<View>{t('common.done')}</View>",
  '<Card>{`${count}`}</Card>',
  '<View>{isShown && format.size(bytes)}</View>',
  "<View>{isShown ? <Icon /> : '-'}</View>",
])('lint refuses the raw text in %s', jsx => {
  expect(refusalsOf(jsx)).toEqual([expect.objectContaining({ ruleId: 'no-restricted-syntax' })]);
});

test.each([
  "<Note>{t('common.done')}{' '}{format.size(bytes)}</Note>",
  "<View>\n  <Button label={t('common.done')} />\n</View>",
  "<View>{text !== '' ? <Icon /> : null}</View>",
])('lint accepts %j', jsx => {
  expect(refusalsOf(jsx)).toEqual([]);
});
