import { describeValueError } from '@sorotta/domain/check/describeFinding.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ProcedureHeader } from '../../components/cases/ProcedureHeader.js';
import { FieldInput } from '../../components/fields/FieldInput.js';
import { Button, Card, Disclaimer, Screen } from '../../components/index.js';
import { useActions } from '../../hooks/useActions.js';
import { useScreenedCase } from './useScreenedCase.js';

/**
 * Asks a procedure's screener questions. No case exists yet, so the answers travel to the results as route params.
 *
 * @param {import('../../navigation/routes.js').ScreenProps<{ procedureCode: string, memberId: string }>} props
 * @returns {import('react').ReactNode}
 */
export function ScreenerScreen({ navigation, route }) {
  const { t } = useTranslation('screener');
  const actions = useActions();
  const [answers, setAnswers] = useState({});
  const [editedFieldKey, setEditedFieldKey] = useState(null);
  const [scrollRequest, setScrollRequest] = useState(null);
  const screening = { ...route.params, answers };
  const { procedure, applicant, fields, language } = useScreenedCase(screening);
  const questions = procedure.screener.fieldKeys.map((fieldKey) => fields.get(fieldKey)).filter(Boolean);

  function changeAnswer({ fieldKey, binding }, value) {
    setEditedFieldKey(fieldKey);
    if (binding.entity === 'member') {
      actions.saveMember({ id: binding.memberId, [binding.property]: value });
    } else {
      setAnswers((previousAnswers) => ({ ...previousAnswers, [fieldKey]: value }));
    }
  }

  function showResults() {
    const invalidQuestion = questions.find(({ errorCode }) => errorCode);
    setEditedFieldKey(null);
    if (invalidQuestion) {
      setScrollRequest({ fieldKey: invalidQuestion.fieldKey });
    } else {
      navigation.navigate('ScreenerResults', screening);
    }
  }

  return (
    <Screen
      testID="screener-screen"
      variant="navy"
      title={t('title')}
      headerContent={<ProcedureHeader procedure={procedure} applicant={applicant} description={t('intro')} />}
      footer={<Button label={t('showResults')} onPress={showResults} />}
    >
      <Card gap="$xl">
        {questions.map((question) => {
          const { fieldKey, field, options, rawValue, source, errorCode } = question;
          return (
            <FieldInput
              key={fieldKey}
              field={field}
              options={options}
              value={rawValue}
              source={source}
              isRequired={false}
              hasOptionalLabel={false}
              error={
                errorCode && fieldKey !== editedFieldKey ? describeValueError(field, errorCode, language) : undefined
              }
              scrollRequest={scrollRequest?.fieldKey === fieldKey && scrollRequest}
              onChange={(value) => changeAnswer(question, value)}
              onBlur={() => setEditedFieldKey(null)}
            />
          );
        })}
      </Card>
      <Disclaimer procedure={procedure} />
    </Screen>
  );
}
