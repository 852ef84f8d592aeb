export default { message_not_found: 'That message no longer exists.' };
