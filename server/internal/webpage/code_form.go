package webpage

import (
	"math"
	"net/http"
	"strings"

	"zanat/server/internal/api"
	"zanat/server/internal/apierror"
	"zanat/server/internal/auth"
	"zanat/server/internal/validation"
)

// CodeForm is the state of the two-step form that proves control of a phone number.
type CodeForm struct {
	// Phone is the text as typed, or the E.164 number once that text is valid.
	Phone      string
	IsCodeStep bool
	IsVerified bool
	ErrorText  string
	// Status is the HTTP status with which to render the form.
	Status int
}

// FormatPhone groups the digits of a valid Phone.
func (f CodeForm) FormatPhone() string {
	return strings.Join([]string{f.Phone[:4], f.Phone[4:6], f.Phone[6:9], f.Phone[9:]}, "\u00a0")
}

// SubmitCodeForm verifies the submitted code, or sends one if the form has no code field. A failure
// that the user can act on is reported in ErrorText and not as an error.
func SubmitCodeForm(request *http.Request, authService *auth.Service, locale api.Locale) (CodeForm, error) {
	typedPhone := request.PostFormValue("phone")
	phone, isPhoneValid := validation.ParsePhone(typedPhone)
	if !isPhoneValid {
		errorText := Translate(locale, "form.invalidPhone")
		return CodeForm{Phone: typedPhone, ErrorText: errorText, Status: http.StatusUnprocessableEntity}, nil
	}
	form := CodeForm{Phone: phone, IsCodeStep: true, Status: http.StatusOK}
	code, isCodeValid := validation.ParseCode(request.PostFormValue("code"))

	var err error
	switch {
	case !request.PostForm.Has("code"):
		err = authService.SendCode(request.Context(), phone, locale)
	case !isCodeValid:
		form.ErrorText, form.Status = Translate(locale, "form.invalidCode"), http.StatusUnprocessableEntity
	default:
		err = authService.ConsumeCode(request.Context(), phone, code)
		form.IsVerified = err == nil
	}
	if err != nil {
		return describeFailure(request, form, locale, err)
	}
	return form, nil
}

func describeFailure(request *http.Request, form CodeForm, locale api.Locale, err error) (CodeForm, error) {
	problem := apierror.BuildProblem(err)
	form.Status = problem.Status
	switch problem.Code {
	case api.ErrorCodeCodeIncorrect:
		form.ErrorText = Translate(locale, "form.codeIncorrect")
	case api.ErrorCodeCodeExpired:
		form.ErrorText = Translate(locale, "form.codeExpired")
	case api.ErrorCodeRateLimited, api.ErrorCodeSignInLocked:
		form.ErrorText = Translate(locale, "form.retryLater", int(math.Ceil(float64(*problem.RetryAfterSeconds)/60)))
	case api.ErrorCodeSmsUnavailable:
		logFailure(request, err)
		form.ErrorText, form.IsCodeStep = Translate(locale, "form.smsUnavailable"), false
	default:
		return CodeForm{}, err
	}
	return form, nil
}
