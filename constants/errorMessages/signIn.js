export default {
	sign_in_cancelled: 'Sign-in was cancelled.',
	sign_in_expired: 'Sign-in took too long.',
	sign_in_failed: 'Microsoft’s reply could not be verified.',
	identity_provider_unavailable: 'Microsoft sign-in isn’t responding right now.',
	sign_in_misconfigured:
		'This Evencall server’s link to Microsoft needs renewing. Your account is fine: tell your IT department.',
	admin_consent_required: 'Your IT department needs to approve Evencall before you can sign in.',
	conditional_access_blocked:
		'Your organization’s security policy blocked this phone. Your IT department can allow it.',
	personal_account: 'That is a personal Microsoft account. Use your hospital or practice account.',
	tenant_not_allowed: 'Your organization isn’t set up to use this Evencall server.',
};
