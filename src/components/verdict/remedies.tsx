import type { Remedy } from '../../core/verdict/doubt';
import { Button } from '../../ui/button';
import { Row } from '../../ui/layout';
import { remedyLabel } from '../words/advice';
import { useWords } from '../words/words-context';

/** One tap to each measurement that could settle a Check again. */
export function Remedies({
  remedies,
  onChoose,
}: {
  remedies: Remedy[];
  onChoose: (remedy: Remedy) => void;
}) {
  const words = useWords();
  if (remedies.length === 0) return null;
  return (
    <Row>
      {remedies.map((remedy) => (
        <Button
          key={remedy}
          kind="small"
          grow={1}
          label={remedyLabel(words, remedy)}
          onPress={() => onChoose(remedy)}
        />
      ))}
    </Row>
  );
}
