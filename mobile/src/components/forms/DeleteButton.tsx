import { Stack } from '../layout/Stack';
import { ActionButton } from '../ui/ActionButton';

interface DeleteButtonProps {
  label: string;
  onPress(): void;
}

/** Last on the page of whatever it deletes. */
export function DeleteButton(props: DeleteButtonProps) {
  return (
    <Stack atFoot>
      <ActionButton look="danger" testID="delete" {...props} />
    </Stack>
  );
}
