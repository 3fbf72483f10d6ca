package httpapi

import (
	"errors"
	"net/http"

	"github.com/danielgtaylor/huma/v2"
	"github.com/danielgtaylor/huma/v2/adapters/humafiber"
	"github.com/gofiber/fiber/v3"

	"spindrift/server/internal/apierror"
)

const (
	maxDetailCount  = 5
	maxDetailLength = 200
)

// errorCauseKey stores the cause of a 500 in the Fiber locals, for the request log.
type errorCauseKey struct{}

// huma's error constructors and array nullability are package-level variables.
func init() {
	huma.DefaultArrayNullable = false
	huma.NewError = func(status int, message string, causes ...error) huma.StatusError {
		return convertStatus(status, message, causes)
	}
	huma.NewErrorWithContext = func(ctx huma.Context, status int, message string, causes ...error) huma.StatusError {
		if status >= http.StatusInternalServerError {
			humafiber.Unwrap(ctx).Locals(errorCauseKey{}, errors.Join(causes...))
		}
		return convertStatus(status, message, causes)
	}
}

// WriteError sends err in the API's error format. It is Fiber's ErrorHandler.
func WriteError(c fiber.Ctx, err error) error {
	apiError, isAPIError := errors.AsType[*apierror.Error](err)
	if !isAPIError {
		status := http.StatusInternalServerError
		if fiberError, isFiberError := errors.AsType[*fiber.Error](err); isFiberError {
			status = fiberError.Code
		}
		if status >= http.StatusInternalServerError {
			c.Locals(errorCauseKey{}, err)
		}
		apiError = convertStatus(status, http.StatusText(status), nil)
	}
	for name, values := range apiError.GetHeaders() {
		c.Append(name, values...)
	}
	return c.Status(apiError.GetStatus()).JSON(apiError)
}

// convertStatus maps an error of huma or Fiber to the API's error type.
func convertStatus(status int, message string, causes []error) *apierror.Error {
	switch {
	case status >= http.StatusInternalServerError:
		return apierror.New(apierror.Internal, "internal server error")
	case status == http.StatusNotFound, status == http.StatusMethodNotAllowed:
		return apierror.New(apierror.NotFound, "route not found")
	case status == http.StatusRequestEntityTooLarge:
		return apierror.New(apierror.PayloadTooLarge, "%s", message)
	case status == http.StatusRequestTimeout:
		// A slow upload must be retried, and clients retry only 429 and 5xx.
		return apierror.New(apierror.Unavailable, "%s", message)
	default:
		return &apierror.Error{Code: apierror.InvalidRequest, Message: message, Details: listDetails(causes)}
	}
}

// listDetails returns the first causes, without the input values that huma attaches.
func listDetails(causes []error) []apierror.ErrorDetail {
	var details []apierror.ErrorDetail
	for _, cause := range causes[:min(len(causes), maxDetailCount)] {
		detail, isDetail := errors.AsType[*huma.ErrorDetail](cause)
		if !isDetail {
			detail = &huma.ErrorDetail{Message: cause.Error()}
		}
		details = append(details, apierror.ErrorDetail{
			Location: truncateText(detail.Location),
			Message:  truncateText(detail.Message),
		})
	}
	return details
}

func truncateText(text string) string { return text[:min(len(text), maxDetailLength)] }
